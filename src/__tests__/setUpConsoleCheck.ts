import { format } from 'node:util';

/** Logged when @react-navigation/stack is imported. */
const LIBRARY_MESSAGES = /^InteractionManager has been deprecated/;

const problems = [];

function recordProblem(...parts) {
  const message = format(...parts);
  if (!LIBRARY_MESSAGES.test(message)) problems.push(message);
}

console.warn = recordProblem;
console.error = recordProblem;

afterEach(() => {
  expect(problems.splice(0)).toEqual([]);
});

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const EXAMPLE_PATH = 'dev/replay/examples/lowered-maximum.json';
const EXAMPLE_OUTPUT =
  '{"connection":"connected","sensors":[{"id":"drawbar","value":95,"status":"critical","isStale":false}],"alerts":[{"sensorId":"drawbar","type":"drawbarHigh","severity":"critical","acknowledged":false}],"notificationCount":2}\n';

const inputDirectory = mkdtempSync(join(tmpdir(), 'hitchlight-replay-'));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInputFile(fileName, content) {
  const filePath = join(inputDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function runCommand(...filePaths) {
  return spawnSync('npm', ['run', '--silent', 'replay', '--', ...filePaths], { encoding: 'utf8' });
}

it('prints one independent JSON line for each file', () => {
  expect(runCommand(EXAMPLE_PATH, EXAMPLE_PATH)).toMatchObject({
    status: 0,
    stdout: EXAMPLE_OUTPUT.repeat(2),
  });
});

it('names each bad file with its cause, and still replays the next file', () => {
  const { status, stdout, stderr } = runCommand(
    join(inputDirectory, 'missing.json'),
    writeInputFile('truncated.json', '[{"atSeconds":'),
    writeInputFile(
      'unknown-sensor.json',
      '[{"atSeconds":0,"action":"setThresholds","sensorId":"awning","thresholds":{}}]',
    ),
    EXAMPLE_PATH,
  );

  expect(stderr).toMatch(/missing\.json: .*ENOENT/);
  expect(stderr).toMatch(/truncated\.json: SyntaxError/);
  expect(stderr).toMatch(/unknown-sensor\.json: .*sensorId awning/);
  expect({ status, stdout }).toEqual({ status: 1, stdout: EXAMPLE_OUTPUT });
});

it('prints the usage without a file', () => {
  expect(runCommand()).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('Usage:'),
  });
});

import type { SendMailOptions } from 'nodemailer';

import { darkPalette as colors } from '../../../src/theme/palettes';
import { CODE_LIFETIME_MINUTES } from '../database/signInCodeRepository';
import { getAssetPath } from '../getAssetPath';

const LOGO_CONTENT_ID = 'logo@hitchlight';
const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

const TEXTS = {
  title: 'Your sign-in code',
  instruction: 'Enter this code in the Hitchlight app.',
  validity: `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
  warning: 'Never share it. We will not ask you for it.',
  footer: "Didn't ask for a code? You can ignore this e-mail.",
};

// Mail clients support only table layout and inline styles reliably.
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${TEXTS.title}</title>
</head>
<body style="margin: 0; background: ${colors.background}">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${colors.background}">
    <tr><td align="center" style="padding: 40px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
        style="max-width: 440px; font: 15px/22px ${FONT_FAMILY}; color: ${colors.onSurfaceVariant}; text-align: center">
        <tr><td><img src="cid:${LOGO_CONTENT_ID}" width="64" height="64" alt=""></td></tr>
        <tr><td style="padding: 8px 0 28px; font-size: 26px; font-weight: 700; letter-spacing: -0.5px; color: ${colors.onSurface}">
          Hitch<span style="color: ${colors.primary}">light</span>
        </td></tr>
        <tr><td bgcolor="${colors.surface}" style="padding: 28px 20px; border: 1px solid ${colors.outline}; border-radius: 16px">
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px; color: ${colors.onSurface}">${TEXTS.title}</h1>
          <p style="margin: 0">${TEXTS.instruction}</p>
          <p style="margin: 22px 0; padding: 16px 0 16px 8px; border-radius: 14px; background: ${colors.background};
            font-size: 38px; line-height: 46px; font-weight: 700; letter-spacing: 8px; color: ${colors.onSurface}">${code}</p>
          <p style="margin: 0 0 4px; font-weight: 600; color: ${colors.secondary}">${TEXTS.validity}</p>
          <p style="margin: 0; font-size: 13px">${TEXTS.warning}</p>
        </td></tr>
        <tr><td style="padding-top: 20px; font-size: 13px">${TEXTS.footer}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
}

function renderText(code: string): string {
  return [
    `${TEXTS.title}: ${code}`,
    `${TEXTS.instruction} ${TEXTS.validity}`,
    TEXTS.warning,
    TEXTS.footer,
  ].join('\n\n');
}

export function createCodeMail(code: string): SendMailOptions {
  return {
    // The code comes first, so that the mail app's notification shows it.
    subject: `${code} is your Hitchlight sign-in code`,
    text: renderText(code),
    html: renderHtml(code),
    attachments: [{ path: getAssetPath('logo.png'), cid: LOGO_CONTENT_ID }],
  };
}

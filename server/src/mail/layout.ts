import { html, type SafeHtml } from '../pages/html.js';

/** Styles are inline because mail clients drop style sheets. */
export function renderMailLayout(heading: string, content: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <body
        style="margin: 0; padding: 24px; background: #f1f5f9; font: 16px/1.5 system-ui, sans-serif; color: #0f172a"
      >
        <div
          style="max-width: 440px; margin: 0 auto; padding: 28px; background: #ffffff; border-radius: 16px"
        >
          <p style="margin: 0; font-weight: 700; color: #046c4e">Pitchwire</p>
          <h1 style="margin: 8px 0 16px; font-size: 24px">${heading}</h1>
          ${content}
        </div>
      </body>
    </html>`.markup;
}

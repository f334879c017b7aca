import type { FastifyReply } from 'fastify';
import { html, type SafeHtml } from './html.js';

export interface Page {
  title: string;
  content: SafeHtml;
}

const STYLE_SHEET = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f1f5f9;
    --surface: #ffffff;
    --text: #0f172a;
    --link: #046c4e;
    --primary: #047857;
    --on-primary: #ffffff;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f172a;
      --surface: #1e293b;
      --text: #f8fafc;
      --link: #34d399;
      --primary: #10b981;
      --on-primary: #04231a;
    }
  }
  body {
    margin: 0;
    padding: 16px;
    background: var(--background);
    color: var(--text);
    font:
      16px/1.55 system-ui,
      sans-serif;
  }
  main,
  header,
  footer {
    box-sizing: border-box;
    max-width: 640px;
    margin: 0 auto;
  }
  header {
    padding: 16px 4px;
    font-size: 20px;
    font-weight: 700;
    color: var(--link);
  }
  main {
    padding: 8px 24px 24px;
    border-radius: 16px;
    background: var(--surface);
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 0 20px;
    padding: 8px 4px;
  }
  footer a {
    padding: 10px 0;
  }
  h1 {
    font-size: 26px;
  }
  h2 {
    margin-top: 28px;
    font-size: 18px;
  }
  a {
    color: var(--link);
  }
  .button {
    display: block;
    padding: 14px;
    border-radius: 14px;
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }
</style>`;

export function sendPage(reply: FastifyReply, { title, content }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Pitchwire</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>Pitchwire</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy</a>
          <a href="/terms">Terms</a>
          <a href="/delete-account">Delete your account</a>
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}

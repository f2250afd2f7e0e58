import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLE = `
:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
body { max-width: 38rem; margin: 0 auto; padding: 1.5rem 1.25rem; overflow-wrap: anywhere; }
header { font-weight: 700; color: light-dark(#2a6e3f, #8fd6a1); }
h1 { font-size: 1.6rem; line-height: 1.2; }
label { display: block; margin-top: 1rem; font-weight: 600; }
input, button { box-sizing: border-box; width: 100%; min-height: 3.25rem; padding: 0 1rem; border-radius: 1rem; font: inherit; }
input { margin-top: 0.25rem; border: 1px solid #6b7280; }
button { margin-top: 1.5rem; border: 0; background: #b91c1c; color: #fff; font-weight: 700; cursor: pointer; }
[role='alert'] { padding: 0.75rem 1rem; border-radius: 1rem; background: #fee2e2; color: #991b1b; }`;

/** A plain web page under the heading `title`. `bodyHtml` goes in as it is, so escape what it quotes. */
export function sendPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Detention Pay</title>
<style>${STYLE}</style>
<header>Detention Pay</header>
<main>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</main>
</html>`);
}

import escapeHtml from 'escape-html';
import type { Context } from '../context';
import { sendPage } from '../http/page';
import type { App } from '../http/types';
import type { Config } from '../settings/config';
import { PRIVACY, TERMS, type LegalText } from './texts';

const LINKS =
  '<p><a href="terms">Terms</a> · <a href="privacy">Privacy</a> · <a href="delete-account">Delete your account</a></p>';

const paragraph = (text: string): string => `<p>${escapeHtml(text)}</p>`;

function bodyHtml({ sections }: LegalText, { OPERATOR_NAME, SUPPORT_EMAIL }: Config): string {
  return [
    paragraph(`On this page, “we” means ${OPERATOR_NAME}.`),
    ...Object.entries(sections).flatMap(([heading, texts]) => [
      `<h2>${escapeHtml(heading)}</h2>`,
      ...texts.map(paragraph),
    ]),
    SUPPORT_EMAIL ? `<h2>Contact</h2>${paragraph(`Write to ${SUPPORT_EMAIL}.`)}` : '',
    LINKS,
  ].join('\n');
}

export function registerLegalRoutes(app: App, { config }: Context): void {
  for (const [path, text] of Object.entries({ '/terms': TERMS, '/privacy': PRIVACY })) {
    app.get(path, { config: { public: true }, schema: { summary: text.title } }, (_request, reply) =>
      sendPage(reply, text.title, bodyHtml(text, config)),
    );
  }
}

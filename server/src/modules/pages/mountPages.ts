import {readFile} from 'node:fs/promises';
import {
  DELETION_NOTICE,
  type Language,
  PRIVACY_NOTICE,
} from '@dinavaravu/domain';
import type {Express, Request} from 'express';
import helmet from 'helmet';
import type {AppConfig} from '../../config';
import {FONT_PATHS} from '../../paths';
import {renderNoticePage} from './renderNoticePage';

const PRIVACY_PAGE = {path: '/privacy', notices: PRIVACY_NOTICE};
const DELETION_PAGE = {path: '/account-deletion', notices: DELETION_NOTICE};
const PAGES = [
  {...PRIVACY_PAGE, relatedPage: DELETION_PAGE},
  {...DELETION_PAGE, relatedPage: PRIVACY_PAGE},
];

function chooseLanguage(request: Request): Language {
  const requestedLanguage =
    request.query.lang ?? request.acceptsLanguages('en', 'ta');
  return requestedLanguage === 'ta' ? 'ta' : 'en';
}

/** Serves the public pages that the app stores link to. They are HTML, so they get every helmet header. */
export function mountPages(app: Express, {supportContact}: AppConfig): void {
  for (const [weight, fontPath] of Object.entries(FONT_PATHS)) {
    app.get(`/fonts/${weight}.ttf`, async (_request, response) => {
      response
        .set('Cache-Control', 'public, max-age=604800')
        .type('ttf')
        .send(await readFile(fontPath));
    });
  }
  for (const {path, notices, relatedPage} of PAGES) {
    app.get(path, helmet(), (request, response) => {
      const language = chooseLanguage(request);
      response.send(
        renderNoticePage({
          language,
          supportContact,
          notice: notices[language],
          relatedLink: {
            path: relatedPage.path,
            title: relatedPage.notices[language].title,
          },
        }),
      );
    });
  }
}

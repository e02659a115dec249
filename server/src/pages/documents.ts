import { PRIVACY_NOTICE } from '@racord/domain/wording/privacy';
import { TERMS } from '@racord/domain/wording/terms';

import { html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { PAGE, type Routes } from '../platform/routes';

const DOCUMENTS = { '/terms': TERMS, '/privacy': PRIVACY_NOTICE };

export const documentPages: Routes = async (app, { config }) => {
  const operator = { name: config.OPERATOR_NAME, contact: config.OPERATOR_CONTACT };
  for (const [path, document] of Object.entries(DOCUMENTS)) {
    app.get(path, { config: PAGE }, (request, reply) => {
      const language = pageLanguage(request);
      const { title, operatorSection, sections } = document[language];
      const parts = [operatorSection(operator), ...sections].map(
        ({ heading, body }) =>
          html`<h2>${heading}</h2>
            <p class="quote">${body}</p>`,
      );
      return sendPage(reply, { language, title, body: html`${parts}` });
    });
  }
};

import type {Language, Notice, NoticeSection} from '@dinavaravu/domain';
import {LOGO_SVG, PAGE_STYLES} from './pageStyles';

const LABELS = {
  en: {
    appName: 'Dinavaravu',
    language: 'English',
    contact: 'Questions and requests',
  },
  ta: {appName: 'தினவரவு', language: 'தமிழ்', contact: 'கேள்வி, கோரிக்கைக்கு'},
};

type NoticePage = {
  language: Language;
  notice: Notice;
  supportContact: string | null;
  relatedLink: {path: string; title: string};
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderSection({id, heading, paragraphs}: NoticeSection): string {
  const body = paragraphs.map(text => `<p>${escapeHtml(text)}</p>`).join('');
  return `<section id="${id}"><h2>${escapeHtml(heading)}</h2>${body}</section>`;
}

export function renderNoticePage({
  language,
  notice,
  supportContact,
  relatedLink,
}: NoticePage): string {
  const {appName, contact} = LABELS[language];
  const otherLanguage = language === 'en' ? 'ta' : 'en';
  const sections = supportContact
    ? [
        ...notice.sections,
        {id: 'contact', heading: contact, paragraphs: [supportContact]},
      ]
    : notice.sections;
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(notice.title)} · ${appName}</title>
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <header>
    <div class="column">
      <nav>
        ${LOGO_SVG}<strong>${appName}</strong>
        <a href="?lang=${otherLanguage}" lang="${otherLanguage}">${LABELS[otherLanguage].language}</a>
      </nav>
      <div class="hero"><h1>${escapeHtml(notice.title)}</h1><p>${escapeHtml(notice.summary)}</p></div>
    </div>
  </header>
  <main class="column">${sections.map(renderSection).join('')}</main>
  <footer><a href=".${relatedLink.path}?lang=${language}">${escapeHtml(relatedLink.title)}</a></footer>
</body>
</html>`;
}

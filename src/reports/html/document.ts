import type { PageLayout } from '../../services/Printer';
import { renderCompanyHeader, type Letterhead } from './companyHeader';
import { createDocumentStyles } from './documentStyles';
import { Html, html, type HtmlContent } from './html';

/** What every exported document takes from the app and the device. */
export interface DocumentContext extends Letterhead {
  layout: PageLayout;
}

interface DocumentParts {
  /** The title of the browser tab and of the PDF, and the footer of each page. */
  title: string;
  /** Shown in the company header, such as "Load calculation". */
  kind: string;
  body: HtmlContent;
  /** Further CSS rules. They are not escaped, so they must hold no user text. */
  styles?: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** Returns a self-contained HTML document that starts with the company header. */
export function renderDocument(
  { title, kind, body, styles = '' }: DocumentParts,
  context: DocumentContext,
): string {
  const styleElement = new Html(
    `<style>${createDocumentStyles(context.layout, title)}${styles}</style>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <main>${renderCompanyHeader(context, kind)} ${body}</main>
      </body>
    </html>`.markup;
}

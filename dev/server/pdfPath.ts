/** Where the development web server renders HTML as a PDF, which a page cannot do itself. */
export const PDF_PATH = '/pdf';

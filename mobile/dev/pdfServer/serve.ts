import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { printPdf } from './printPdf';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PDF_PORT ?? 8092);
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const printRequestSchema = z.object({
  html: z.string(),
  page: z.object({ width: z.number(), height: z.number(), margin: z.number() }),
});

/** Answers a POST of `printRequestSchema` JSON with the PDF. */
async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // Any website that the developer has open can send a request to a loopback address.
  const { origin = '' } = request.headers;
  if (!LOOPBACK_ORIGIN.test(origin)) {
    response.writeHead(403).end('The Origin header must be a loopback origin');
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  const { html, page } = printRequestSchema.parse(await json(request));
  const pdf = await printPdf(html, page);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

createServer((request, response) => {
  handleRequest(request, response).catch((error: unknown) => {
    console.error(error);
    response.writeHead(500).end();
  });
}).listen(PORT, HOST, () => console.log(`PDF renderer for the preview: http://${HOST}:${PORT}`));

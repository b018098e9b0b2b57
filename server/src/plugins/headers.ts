import fastifyPlugin from 'fastify-plugin';

export const headersPlugin = fastifyPlugin(async (app) => {
  let isClosing = false;

  app.addHook('preClose', async () => {
    isClosing = true;
  });

  // axios sends a Content-Type with a POST that has no body, which Fastify would refuse.
  app.addHook('onRequest', async ({ headers }) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
  });

  app.addHook('onSend', async (_request, reply) => {
    // An HTTP cache on the phone would keep records and photos after Delete all data.
    reply.header('cache-control', 'no-store');
    // Shutdown waits for each connection that was busy when it began, even once that is idle.
    if (isClosing) reply.header('connection', 'close');
  });
});

import { randomUUID } from 'node:crypto';
import type { TestServer } from '../support/harness';
import { sampleJob, sampleProfile, sampleProfileOfWorker } from '../support/samples';

/** Every route, read from the app's own description, each with a request that its owner could make. */
export async function routeTable(server: TestServer) {
  const [match, applicant] = [await server.addWorker(), await server.addWorker()];
  const owner = await server.signIn();
  const job = await owner.postJob();
  const application = await server.apply(job.id, applicant.id);
  await server.idle();

  const { phone, refreshToken } = owner;
  const bodies: Record<string, object> = {
    'POST /auth/otp/request': { phone },
    'POST /auth/otp/verify': { phone, code: '000000' },
    'POST /auth/refresh': { refreshToken },
    'POST /auth/sign-out': { refreshToken: 'unknown' },
    'PATCH /account': sampleProfile,
    'POST /account/push-tokens': { token: 'device', platform: 'ios' },
    'POST /jobs': sampleJob({ id: job.id }),
    'PATCH /jobs/{id}': sampleJob({ title: 'Changed' }),
    'PATCH /jobs/{id}/applications': { changes: [{ id: application.id, status: 'rejected' }] },
    'PATCH /applications/{id}': { status: 'hired', note: 'Changed' },
    'POST /jobs/{id}/invites': { workerId: match.id },
    'POST /jobs/{id}/contacts': { id: randomUUID(), workerId: match.id, channel: 'call' },
    'POST /video-requests': { jobId: job.id, workerId: match.id },
    'POST /notifications/read': { ids: [] },
    'PUT /companion/workers/{id}': sampleProfileOfWorker(),
    'POST /companion/jobs/{id}/applications': { workerId: match.id },
  };
  const ids = { jobs: job.id, applications: application.id, workers: match.id };

  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((verb) => {
      const { security, requestBody, parameters = [] } = paths[path][verb];
      const method = verb.toUpperCase() as 'GET';
      const name = `${method} ${path}`;
      if (requestBody && !bodies[name]) throw new Error(`Add a sample body for ${name}`);
      return {
        name,
        method,
        path,
        url: path
          .replace('{workerId}', match.id)
          .replace(/(\w+)\/\{id\}/, (_, kind) => `${kind}/${ids[kind]}`),
        body: bodies[name] as object | undefined,
        access: Object.keys(security[0] ?? { public: [] })[0],
        queryNames: parameters.filter((each) => each.in === 'query').map((each) => each.name) as string[],
      };
    }),
  );
  return { routes, owner, job, applicant, match };
}

import { DAY } from '@campus/domain/time';
import { findProblems } from '../../features/operations/index.ts';
import { runAllJobs } from '../../platform/jobs.ts';
import { seededRandom } from '../../platform/random.ts';
import type { TestCampus } from '../../testing/campus.ts';
import { FILES } from '../../testing/files.ts';
import { FRESH, FRESH_NUMBER, prepareCampus, syncSchemas } from './request-fixtures.ts';
import { ODD_BODIES, ODD_VALUES, placesIn, replaced, toJson, toUrlPart, validValue } from './values.ts';

const TRIES_FOR_SUCCESS = 25;
/** A file costs a worker thread, so routes that take one get this share of the requests. */
const FILE_SHARE = 0.05;

export interface Exchange {
  route: string;
  request: string;
  status: number;
  reply: string;
}

const objectOf = (parameters) => ({
  type: 'object',
  properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  required: parameters.flatMap(({ name, required }) => (required ? name : [])),
});

/** Members' writes come first, while the fixtures stand, and reads last, when there is odd data to read. */
function operationsIn({ paths }) {
  const turn = ({ method, path }) => (method === 'get' ? 2 : Number(path.includes('/console/')));
  return Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).flatMap(([method, { parameters = [], requestBody }]) => {
        const json = requestBody?.content['application/json'].schema;
        const bodies = path === '/api/sync' ? syncSchemas(json) : [FILES[path] ? { type: 'string' } : json];
        return bodies.map((body) => ({ method, path, parameters: objectOf(parameters), body }));
      }),
    )
    .sort((a, b) => turn(a) - turn(b));
}

/**
 * For each operation of the OpenAPI document: valid requests until one succeeds, and then that one with each
 * odd value in each place. `perOperation` takes a sample of those.
 */
export async function exercise(
  campus: TestCampus,
  { seed = 1, perOperation, oddValues = ODD_VALUES, oddBodies = ODD_BODIES },
): Promise<Exchange[]> {
  const random = seededRandom(seed);
  const signIn = await prepareCampus(campus);
  let caller = await signIn();
  const exchanges: Exchange[] = [];

  async function send({ method, path }, { parameters, body, raw }): Promise<number> {
    const fresh = (text) =>
      typeof text === 'string'
        ? text.replaceAll(FRESH, `id${exchanges.length}`).replaceAll(FRESH_NUMBER, exchanges.length)
        : text;
    const query = Object.entries(parameters).flatMap(([name, value]) =>
      path.includes(`{${name}}`) || value === undefined ? [] : `${name}=${toUrlPart(value)}`,
    );
    const url = fresh(
      `${path.replace(/\{(\w+)\}/g, (_, name) => toUrlPart(parameters[name]))}?${query.join('&')}`,
    );
    const payload = fresh(
      raw ?? FILES[path]?.(typeof body === 'string' ? body : toJson(body)) ?? toJson(body),
    );
    const type = FILES[path] ? 'application/octet-stream' : 'application/json';
    const headers = { ...caller.headers, ...(payload !== undefined && { 'content-type': type }) };
    const response = await campus.app.inject({ method, url, payload, headers });
    const { statusCode: status } = response;
    // An archive and an authenticator's secret are random.
    const isText = /json|text/.test(response.headers['content-type']);
    const reply = isText ? response.body.replace(/"enrolment":\{.*?\}/, '') : '';
    exchanges.push({
      route: `${method} ${path}`,
      request: `${url} ${payload?.slice(0, 600)}`,
      status,
      reply,
    });
    if (status === 429) await campus.context.db.write((tx) => tx.deleteFrom('rate_limits').execute());
    if (/^\{"code":"(signed_out|deletion_pending)/.test(reply)) caller = await signIn();
    if (path === '/api/imports' && status === 200) caller.ids.imports = response.json().id;
    return status;
  }

  for (const operation of operationsIn((await campus.app.inject('/api/openapi.json')).json())) {
    const { method, path } = operation;
    const id = [caller.ids[/([\w-]+)\/\{id\}/.exec(path)?.[1]] ?? FRESH, FRESH];
    const generate = (schema) => schema && validValue(schema, random, { ...caller.known, id });
    const hasInput = operation.body || Object.keys(operation.parameters.properties).length > 0;
    let valid;
    for (let tries = hasInput ? TRIES_FOR_SUCCESS : 2; tries > 0; tries--) {
      valid = { parameters: generate(operation.parameters), body: generate(operation.body) };
      // A schema cannot say that limits must rise, but what was read can be written back.
      if (tries === 1 && method === 'put')
        valid.body = (await campus.app.inject({ url: path, headers: caller.headers })).json();
      if ((await send(operation, valid)) < 400 && !exchanges.at(-1).reply.includes('"refused":"')) break;
    }
    const odd = [
      ...placesIn(valid)
        .filter(([part, name]) => (part === 'body' ? operation.body : name))
        .flatMap((place) => oddValues.map((value) => replaced(valid, place, value))),
      ...(operation.body ? oddBodies.map((raw) => ({ ...valid, raw })) : []),
    ];
    const count = Math.min(odd.length, perOperation * (FILES[path] ? FILE_SHARE : 1));
    for (let sent = 0; sent < count; sent++) await send(operation, odd.splice(random.int(odd.length), 1)[0]);
  }

  // Whatever was stored must reach a device, and must not stop a job.
  const { problem } = await (await caller.member.device()).engine.sync();
  campus.clock.advance(400 * DAY);
  const problems = await runAllJobs(campus.context).then(
    () => findProblems(campus.context),
    (error) => [String(error)],
  );
  for (const reply of problem ? [problem, ...problems] : problems)
    exchanges.push({ route: 'afterwards', request: '', status: 500, reply });
  return exchanges;
}

import { sql } from 'drizzle-orm';

const everyWay = lists =>
  lists.reduce((ways, list) => ways.flatMap(way => list.map(item => [...way, item])), [[]]);

/**
 * Objects that fit a JSON schema: every combination of the required fields, and then each optional
 * field in turn. `samples` gives values by field name, and the schema supplies the rest.
 */
function valuesFor(schema, name, samples) {
  if (samples[name]) return samples[name];
  if ('const' in schema) return [schema.const];
  if (schema.enum) return schema.enum;
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap(variant => valuesFor(variant, name, samples));

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([field, inner]) => ({
        required: schema.required?.includes(field),
        entries: valuesFor(inner, field, samples).map(value => [field, value]),
      }));
      const required = fields.filter(field => field.required).map(field => field.entries);
      const bases = everyWay(required).map(entries => Object.fromEntries(entries));
      const extras = fields.filter(field => !field.required).flatMap(field => field.entries);
      return [...bases, ...extras.map(([field, value]) => ({ ...bases[0], [field]: value }))];
    }
    case 'array':
      return [valuesFor(schema.items, name, samples)];
    case 'integer':
    case 'number':
      return [1];
    case 'boolean':
      return [true];
    case 'null':
      return [null];
    default:
      return schema.format === 'uuid' ? samples.members : ['Some words'];
  }
}

/** A path's `{id}` takes the samples named by the segment before it, or else every known id. */
function pathsFor(template, samples) {
  const segments = template.replace('/api', '').split('/');
  const choices = segments.map((segment, at) => {
    if (!segment.startsWith('{')) return [segment];
    return segment === '{memberId}'
      ? samples.members
      : (samples[segments[at - 1]] ?? samples.anyId);
  });
  return everyWay(choices).map(way => way.join('/'));
}

function callsFor(template, { parameters = [], requestBody }, samples) {
  const inQuery = parameters.filter(parameter => parameter.in === 'query');
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodySchema = requestBody?.content['application/json'].schema;
  return everyWay([
    pathsFor(template, samples),
    valuesFor(querySchema, 'query', samples),
    bodySchema ? valuesFor(bodySchema, 'body', samples) : [undefined],
  ]).map(([path, query, body]) => ({ path, query, body }));
}

export const urlOf = ({ path, query }) => `${path}?${new URLSearchParams(query)}`;

/** Copies every table. `restore` puts them back, and `changedTables` names those that differ. */
async function snapshot(db) {
  const { rows: tables } = await db.execute(sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`);
  const run = (first, each) =>
    db.execute(sql.raw(`do $$ begin ${first}; ${tables.map(each).join(' ')} end $$`));

  await run(
    'create schema kept',
    ({ name, columns }) => `create table kept."${name}" as select ${columns} from "${name}";`,
  );
  const comparisons = tables.map(({ name, columns }) => {
    const rowsOf = table =>
      `(select array_agg(line order by line) from (select row(${columns})::text as line from ${table}) lines)`;
    return `select '${name}' as name where ${rowsOf(`"${name}"`)} is distinct from ${rowsOf(`kept."${name}"`)}`;
  });
  const changedTables = async () =>
    (await db.execute(sql.raw(comparisons.join(' union all ')))).rows.map(({ name }) => name);
  const restore = () =>
    run(
      'set local session_replication_role = replica',
      ({ name, columns }) => `delete from "${name}";
        insert into "${name}" (${columns}) overriding system value select * from kept."${name}";`,
    );
  return { restore, changedTables };
}

/**
 * Prepares to call every route in the OpenAPI document. Each call meets the database as it is now,
 * so even deleting the account does not spoil the next one.
 */
export async function planRouteTour(community) {
  const { paths } = await community.nobody.get('/openapi.json');
  const operations = Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { method, template, operation, route: `${method} ${template.replace('/api', '')}` };
    }),
  );
  const { restore, changedTables } = await snapshot(community.platform.read().db);

  function callsTo(route, samples) {
    const { method, template, operation } = operations.find(each => each.route === route);
    return callsFor(template, operation, samples).map(call => ({ method, ...call }));
  }

  async function attempt(person, call) {
    const answer = await person.send(call.method, urlOf(call), call.body);
    if (call.method !== 'GET' && answer.status < 300) await restore();
    return answer;
  }

  async function firstSuccess(person, route, samples) {
    for (const call of callsTo(route, samples)) {
      if ((await attempt(person, call)).status < 300) return call;
    }
  }

  const routes = operations.map(({ route }) => route);

  async function tour(person, samples) {
    const answers = [];
    for (const route of routes) {
      for (const call of callsTo(route, samples)) {
        const { status, body } = await attempt(person, call);
        answers.push({ route, url: urlOf(call), status, text: JSON.stringify(body) });
      }
    }
    return answers;
  }
  return { routes, tour, callsTo, attempt, firstSuccess, restore, changedTables };
}

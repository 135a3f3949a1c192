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
  ]).map(([path, query, body]) => ({ url: `${path}?${new URLSearchParams(query)}`, body }));
}

/** Copies every table, and returns the function that puts them back. */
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
  return () =>
    run(
      'set local session_replication_role = replica',
      ({ name, columns }) => `delete from "${name}";
        insert into "${name}" (${columns}) overriding system value select * from kept."${name}";`,
    );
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
  const restore = await snapshot(community.platform.read().db);

  async function tour(person, samples) {
    const answers = [];
    for (const { method, template, operation, route } of operations) {
      for (const { url, body } of callsFor(template, operation, samples)) {
        const { status, body: reply } = await person.send(method, url, body);
        answers.push({ route, url, status, text: JSON.stringify(reply) });
        if (method !== 'GET' && status < 300) await restore();
      }
    }
    return answers;
  }
  return { routes: operations.map(({ route }) => route), tour };
}

const UUID = /^[\da-f]{8}-[\da-f]{4}-[1-8][\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const UTC_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** For each collection, the fields that the specification requires and what each refers to. */
const COLLECTIONS = {
  systems: { name: null },
  members: { system_id: 'systems', 'avatar_asset_id?': 'assets' },
  groups: { system_id: 'systems', name: null, 'parent_group_id?': 'groups' },
  group_memberships: { group_id: 'groups', member_id: 'members' },
  taxonomy_terms: { system_id: 'systems', kind: null, name: null },
  taxonomy_assignments: { term_id: 'taxonomy_terms', subject_type: null, subject_id: 'members' },
  custom_fields: { system_id: 'systems', name: null, field_type: null },
  custom_field_values: {
    field_id: 'custom_fields',
    subject_type: null,
    subject_id: 'members',
    value: null,
  },
  front_periods: { system_id: 'systems', started_at: null, assignments: null },
  front_events: {},
  front_comments: {},
  notes: {},
  assets: { kind: null },
};

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Every demand of the apps that read PluralPort which this document breaks. */
export function brokenDemands(json) {
  const broken = [];
  const demand = (holds, what) => holds || broken.push(what);
  demand(json.pluralport_version === '0.1' && json.openplural_version === '0.1', 'both versions');
  demand(
    ['app', 'app_id', 'app_version'].every((key) => json.producer[key]),
    'producer',
  );
  demand(Array.isArray(json.capabilities.modules) && isObject(json.extensions), 'envelope');
  demand(UTC_TIME.test(json.exported_at), 'exported_at');

  const homes = new Map();
  for (const name of Object.keys(COLLECTIONS)) {
    for (const { id, extensions = {} } of json[name]) {
      demand(UUID.test(id) && !homes.has(id), `${name}: id ${id}`);
      demand(isObject(extensions), `${name}: extensions`);
      homes.set(id, name);
    }
  }
  for (const [name, fields] of Object.entries(COLLECTIONS)) {
    for (const [field, home] of Object.entries(fields)) {
      for (const record of json[name]) {
        const value = record[field.replace('?', '')] ?? null;
        if (value === null) demand(field.endsWith('?'), `${name}: no ${field}`);
        else if (home) demand(homes.get(value) === home, `${name}: ${field} points at nothing`);
      }
    }
  }

  for (const { started_at: start, ended_at: end, assignments } of json.front_periods) {
    demand(UTC_TIME.test(start) && (end === null || (UTC_TIME.test(end) && end > start)), 'times');
    demand(assignments.length > 0, 'a period of nobody');
    for (const { member_id, front_role } of assignments) {
      demand(homes.get(member_id) === 'members', 'an assignment points at nothing');
      demand(['primary', 'co_front'].includes(front_role), 'front_role');
    }
  }
  const parents = new Map(json.groups.map((group) => [group.id, group.parent_group_id]));
  for (let id of parents.keys()) {
    for (let steps = 0; id && steps <= parents.size; steps++) id = parents.get(id);
    demand(!id, 'groups form a cycle');
  }
  return broken;
}

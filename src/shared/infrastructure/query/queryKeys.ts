/** Every cache key, and what each kind of change invalidates. */

function createKeys<Name extends string>(name: Name) {
  return {
    /** The prefix of the others. Extend it for a query that is neither a list nor a record. */
    all: [name] as const,
    /** An array of records, optionally under one project. */
    list: (projectId: string | null = null) =>
      [name, 'list', projectId] as const,
    record: (id: string) => [name, 'record', id] as const,
  };
}

export const queryKeys = {
  account: createKeys('account'),
  budgets: createKeys('budgets'),
  catalogueImports: createKeys('catalogueImports'),
  clients: createKeys('clients'),
  company: createKeys('company'),
  contracts: createKeys('contracts'),
  dashboard: createKeys('dashboard'),
  estimates: createKeys('estimates'),
  lessonProgress: createKeys('lessonProgress'),
  members: createKeys('members'),
  messages: createKeys('messages'),
  moneyEntries: createKeys('moneyEntries'),
  notifications: createKeys('notifications'),
  portalProjects: createKeys('portalProjects'),
  products: createKeys('products'),
  projects: createKeys('projects'),
  purchases: createKeys('purchases'),
  reports: createKeys('reports'),
  suppliers: createKeys('suppliers'),
  training: createKeys('training'),
  unreadMessages: createKeys('unreadMessages'),
};

export type Topic = keyof typeof queryKeys;

const PROJECT_SUMMARIES: Topic[] = ['projects', 'portalProjects', 'dashboard'];

/** A change to a topic invalidates that topic's queries and those listed here. */
const dependentTopics: Partial<Record<Topic, Topic[]>> = {
  budgets: [...PROJECT_SUMMARIES, 'contracts', 'moneyEntries', 'purchases'],
  catalogueImports: ['products', 'suppliers'],
  clients: ['projects'],
  company: ['contracts', 'dashboard'],
  contracts: [...PROJECT_SUMMARIES, 'budgets', 'moneyEntries'],
  lessonProgress: ['training'],
  messages: ['unreadMessages'],
  moneyEntries: ['projects', 'dashboard', 'purchases', 'contracts'],
  projects: [...PROJECT_SUMMARIES, 'clients', 'contracts', 'members'],
  purchases: ['projects', 'dashboard', 'moneyEntries'],
  reports: ['projects', 'portalProjects', 'notifications'],
  suppliers: ['products'],
};

export const socketEventTopics: Record<string, Topic> = {
  'budget:updated': 'budgets',
  'milestone:updated': 'contracts',
  'money:updated': 'moneyEntries',
  'notification:new': 'notifications',
  'project:updated': 'projects',
  'report:deleted': 'reports',
  'report:published': 'reports',
};

export function listAffectedTopics(changedTopics: Topic[]): Topic[] {
  return [
    ...new Set(
      changedTopics.flatMap(topic => [
        topic,
        ...(dependentTopics[topic] ?? []),
      ]),
    ),
  ];
}

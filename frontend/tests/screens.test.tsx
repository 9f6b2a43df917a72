import { makeRow } from '@bookkeeping/core/testing';

import { openApp, routes, screen, visit, waitFor } from './support';

const client = makeRow('clients', { name: 'Fern Co' });
const rows = {
  clients: [client],
  entries: [makeRow('entries')],
  invoices: [makeRow('invoices', { client_id: client.id })],
  trips: [makeRow('trips')],
};

/** "./(app)/trips/[id].tsx" is the sample trip's path. */
function pathOf(file) {
  const path = file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '');
  return path.replace('[id]', rows[path.split('/')[1]]?.[0].id ?? 'none') || '/';
}

/** Text outside a <Text> passes in a browser, and crashes a phone. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);
}

const title = () => screen.getAllByRole('heading')[0];

test('every screen opens, and holds nothing that a phone cannot draw', async () => {
  const files = routes.keys().filter((file) => /\(app\)(?!.*_layout)/.test(file));
  expect(files.length).toBeGreaterThan(30);
  await openApp({ rows, path: '/nowhere' });

  for (const path of files.map(pathOf)) {
    const previous = title();
    visit(path);
    await waitFor(() => expect(title() === previous).toBe(false));
    expect(screen.queryByText('There is nothing here')).toBeNull();
    expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
  }
});

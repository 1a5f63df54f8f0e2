import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SHIPPED_DIRECTORIES = [
  'src',
  'contracts',
  'document-worker',
  'portal-scripts',
  'share-viewer',
  'functions/src',
];
const OFFICIAL_HOST_PATTERN = /\.(gov|nic|allahabadhighcourt)\.in$/;
/** These name XML namespaces and an OAuth scope, and are never requested. */
const IDENTIFIER_HOSTS = ['www.w3.org', 'www.opengis.net', 'www.google.com', 'www.googleapis.com'];

function listHosts(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => /\.(tsx?|html|css)$/.test(name) && !name.includes('__tests__'))
    .flatMap(name => readFileSync(path.join(directory, name), 'utf8').split('\n'))
    .filter(line => !/^\s*(\/\/|\/?\*)/.test(line))
    .flatMap(line => line.match(/(?<=(?:https?|wss?):\/\/)[\w-]+(?:\.[\w-]+)+/g) ?? []);
}

test.each(SHIPPED_DIRECTORIES)('%s names no host other than official portals', directory => {
  const otherHosts = listHosts(directory).filter(
    host => !OFFICIAL_HOST_PATTERN.test(host) && !IDENTIFIER_HOSTS.includes(host),
  );
  expect(otherHosts).toEqual([]);
});

/**
 * This test file's server: `apiUrl`, `mailMessages`, `runQuery(sql, parameters)` and
 * `runJob(name)`. The tests of one file share it.
 *
 * @type {Awaited<ReturnType<import('../../dev/services/testBackend').startTestBackend>>}
 */
export const backend = globalThis.testBackend;

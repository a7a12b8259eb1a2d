import { readdirSync } from 'node:fs';
import { getQuadDistance, scaleQuad } from '@/domain/scan/quad';
import { runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createScenePhoto } from '@/testing/scanFixtures';
import { renderScene } from '@/testing/scanScenes';

const directory = setUpTemporaryDirectory();

test('prints the corners in pixels of the photo', async () => {
  const { bitmap, corners } = renderScene();
  const { stdout } = await runCli(['scan', directory.writeFile('page.jpg', createScenePhoto()), '--json']);
  expect(getQuadDistance(JSON.parse(stdout).pages[0].corners, scaleQuad(corners, bitmap))).toBeLessThan(4);
});

test('names a photo in which it finds no page', async () => {
  const { stderr } = await runCli(['scan', directory.writeFile('desk.jpg', createScenePhoto({ print: null }))]);
  expect(stderr).toMatch(/no page edges found in .*desk\.jpg/);
});

test('writes nothing when one of the inputs is not an image', async () => {
  await runCli(['scan', directory.writeFile('a.jpg', createScenePhoto()), directory.writeFile('b.jpg', 'text')]);
  expect(readdirSync(directory.path)).toEqual(['a.jpg', 'b.jpg']);
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { startAnvil } from './startAnvil';

test('anvil exits when its parent is killed', async () => {
  const script = `require('./startAnvil').startAnvil(['--port=0']).then(({ url }) => console.log(url))`;
  const parent = spawn(
    process.execPath,
    ['--require=tsx/cjs', '--eval', script],
    { cwd: __dirname },
  );
  const url = new URL(String(await once(parent.stdout, 'data')));
  const socket = connect(Number(url.port), url.hostname).resume();
  await once(socket, 'connect');

  parent.kill('SIGKILL');

  await new Promise(resolve =>
    socket.on('error', resolve).on('close', resolve),
  );
  await expect(fetch(url)).rejects.toThrow('fetch failed');
});

test('a taken port rejects with the reason', async () => {
  const anvil = await startAnvil(['--port=0']);
  try {
    const { port } = new URL(anvil.url);

    await expect(startAnvil([`--port=${port}`])).rejects.toThrow(
      'Address already in use',
    );
  } finally {
    await anvil.stop();
  }
});

import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statfsSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type TestContext } from 'vitest';

/** A real file system that can be filled. Mounting one needs root on Linux; elsewhere the test is skipped. */
export function smallDisk({ skip, onTestFinished }: TestContext, megabytes: number) {
  const path = mkdtempSync(join(tmpdir(), 'campus-disk-'));
  onTestFinished(() => rmSync(path, { recursive: true }));
  skip(
    spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', path]).status !== 0,
    'cannot mount a file system',
  );
  onTestFinished(() => void execFileSync('umount', ['--lazy', path]));
  const ballast = join(path, 'ballast');
  return {
    path,
    async fill(bytesLeft = 0) {
      const { bavail, bsize } = statfsSync(path);
      // Someone else may take the last block first, which fills the disk all the same.
      await appendFile(ballast, Buffer.alloc(bavail * bsize - bytesLeft)).catch((error) =>
        expect(error.code).toBe('ENOSPC'),
      );
    },
    free: () => rmSync(ballast),
  };
}

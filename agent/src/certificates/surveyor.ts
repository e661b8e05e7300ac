import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { certificateFacts } from '@pomona/protocol';
import * as z from 'zod/mini';
import type { AgentContext } from '../context';
import { messageOf } from '../system/errors';
import { readJsonFile, writeJsonFile } from '../system/jsonFile';
import { surveyCertificates } from './survey';

const bySource = z.array(z.tuple([z.string(), certificateFacts]));

/** The dates are kept on disk, or a site that is down after a restart would end its expiry alert. */
export function createSurveyor({ home, config, note }: AgentContext) {
  const path = join(home, 'certificates.json');
  let saved = readJsonFile(bySource, path) ?? [];
  const lastReadable = new Map(saved);

  return async () => {
    const sources = config.current.certificates;
    const survey = await surveyCertificates(sources, lastReadable);
    const watched = [...lastReadable].filter(([source]) =>
      sources.some(({ name }) => name === source),
    );
    try {
      if (!isDeepStrictEqual(watched, saved)) writeJsonFile(path, watched);
      saved = watched;
    } catch (error) {
      note('warn', `Could not save the certificates’ dates: ${messageOf(error)}`);
    }
    return survey;
  };
}

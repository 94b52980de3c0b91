import type { Poem } from '@caesura/contract';
import { failedWith } from '@/api/api-error';
import { call } from '@/api/client';
import { randomId } from '@/device/random-id';
import { isSame, manuscriptOf, type Manuscript } from './manuscript';

/** The server's copy of the poem in the editor. */
export class ServerCopy {
  private readonly id: string;
  private revision: number | null;
  /** Sent since the last answer. Any of them may have been stored. */
  private unanswered: Manuscript[] = [];

  constructor(poem?: Poem) {
    // Choosing the id here makes a repeated first save one poem.
    this.id = poem?.id ?? randomId();
    this.revision = poem?.revision ?? null;
  }

  /** Without a status, a new poem is a draft and an existing one keeps its own. */
  async save(manuscript: Manuscript, status?: 'published'): Promise<Poem> {
    const earlier = this.unanswered;
    this.unanswered = [...earlier, manuscript];
    try {
      return await this.write(manuscript, status);
    } catch (error) {
      if (!failedWith(error, 'revision_conflict')) throw error;
      // A save whose answer was lost looks like another device's edit, until the texts are compared.
      const stored = await call('getPoem', { params: { id: this.id } });
      if (!earlier.some((sent) => isSame(sent, manuscriptOf(stored)))) throw error;
      this.revision = stored.revision;
      return this.write(manuscript, status);
    }
  }

  private async write(manuscript: Manuscript, status?: 'published'): Promise<Poem> {
    const { id, revision } = this;
    const poem =
      revision === null
        ? await call('createPoem', { body: { ...manuscript, status, id } })
        : await call('updatePoem', { params: { id }, body: { ...manuscript, status, revision } });
    this.revision = poem.revision;
    this.unanswered = [];
    return poem;
  }
}

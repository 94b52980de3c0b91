import type { Poem } from '@caesura/contract';
import {
  missingToPublish,
  normalizeLineEnds,
  textRules,
  type PublishingNeed,
} from '@caesura/domain';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { failedWith } from '@/api/api-error';
import { invalidate } from '@/api/cache';
import { useMe } from '@/features/account/me';
import { describeTextProblem } from '@/i18n/problems';
import { blankManuscript, isSame, manuscriptOf, type Manuscript } from './manuscript';
import { ServerCopy } from './server-copy';

type Intent = 'draft' | 'publish';

export interface Editor {
  manuscript: Manuscript;
  change: (changes: Partial<Manuscript>) => void;
  problems: { title?: string; body?: string };
  /** What publishing still needs, from the first try on. */
  needs: PublishingNeed[];
  hasChanges: boolean;
  isOnServer: boolean;
  saving: Intent | null;
  failure: Error | null;
  publishedId: string | null;
  asksForPenName: boolean;
  saveDraft: () => void;
  saveSeparately: () => void;
  publish: () => void;
  retry: () => void;
  answerPenName: (isGiven: boolean) => void;
}

export function useEditor(poem?: Poem): Editor {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { data: me } = useMe();
  const [saved, setSaved] = useState(() => (poem ? manuscriptOf(poem) : blankManuscript()));
  const [manuscript, setManuscript] = useState(saved);
  const [isOnServer, setIsOnServer] = useState(poem !== undefined);
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);
  const [asksForPenName, setAsksForPenName] = useState(false);
  const copy = useRef<ServerCopy>(null);

  const save = useMutation({
    async mutationFn(intent: Intent) {
      copy.current ??= new ServerCopy(poem);
      const stored = await copy.current.save(
        manuscript,
        intent === 'publish' ? 'published' : undefined,
      );
      setSaved(manuscript);
      setIsOnServer(true);
      // A reload then opens this draft rather than a blank page.
      navigation.setParams({ id: stored.id });
      invalidate('listOwnPoems', 'listPoems', 'getCatalogue');
      return stored;
    },
    onError(error) {
      if (failedWith(error, 'incomplete_poem'))
        setAsksForPenName(error.details.missing?.includes('penName') ?? false);
    },
  });

  const problems = {
    title: describeTextProblem(manuscript.title, textRules.title),
    body: describeTextProblem(normalizeLineEnds(manuscript.body), textRules.body),
  };
  const isStorable = !problems.title && !problems.body;
  // The pen name has a sheet of its own, which comes last.
  const missing = missingToPublish(manuscript, true);

  const start = (intent: Intent): void => {
    if (isStorable && !save.isPending) save.mutate(intent);
  };

  const publish = (): void => {
    setHasTriedPublishing(true);
    if (missing.length > 0 || !isStorable) return;
    if (me?.poet === null) setAsksForPenName(true);
    else start('publish');
  };

  return {
    manuscript,
    change: (changes) => setManuscript((current) => ({ ...current, ...changes })),
    problems,
    needs: hasTriedPublishing ? missing : [],
    hasChanges: !isSame(manuscript, saved),
    isOnServer,
    saving: save.isPending ? save.variables : null,
    failure: save.error,
    publishedId: save.data?.status === 'published' ? save.data.id : null,
    asksForPenName,
    saveDraft: () => start('draft'),
    saveSeparately() {
      copy.current = new ServerCopy();
      start('draft');
    },
    publish,
    retry: () => (save.variables === 'publish' ? publish() : start('draft')),
    answerPenName(isGiven) {
      setAsksForPenName(false);
      if (isGiven) start('publish');
    },
  };
}

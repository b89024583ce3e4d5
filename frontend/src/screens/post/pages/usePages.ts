import { LIMITS } from '@meguri/domain/limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useSession } from '../../../shared/hooks/useSession';
import type { PickedFile } from '../../../shared/ports/files';
import { logFailure } from '../../../shared/services/notices';
import { Failure, reasonOf, type FailureReason } from '../../../shared/transforms/failure';
import type { DraftPage, DraftValues } from '../drafts/draft';
import { pageFolder } from '../drafts/DraftService';
import { admitPage } from './PageService';
import { movePage, sortByName } from './PageTransform';

export const PICKING_KEY = ['pickPages'];

export interface RefusedFile {
  name: string;
  reason: FailureReason;
}

interface Pick {
  limit: number;
  replaces?: DraftPage;
}

export function usePages(draftId: string) {
  const session = useSession();
  const { control, getValues } = useFormContext<DraftValues>();
  const { field, fieldState } = useController({ control, name: 'pages' });
  const [refused, setRefused] = useState<RefusedFile[]>([]);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const change = (edit: (pages: DraftPage[]) => DraftPage[]) =>
    field.onChange(edit(getValues('pages')));
  const swap = (oldId: string, page: DraftPage) =>
    change(pages => pages.map(each => (each.id === oldId ? page : each)));

  async function admit(file: PickedFile, replaces?: DraftPage): Promise<void> {
    try {
      // Any genre takes as many as manga here, since the genre may yet be changed.
      if (!replaces && getValues('pages').length >= LIMITS.mangaPages) {
        throw new Failure('imageCount');
      }
      const page = await admitPage(session, draftId, file);
      if (!isOpen.current) {
        await session.localFiles.removeKept(pageFolder(session, draftId, page.id));
      } else if (replaces) {
        swap(replaces.id, { ...page, alt: replaces.alt });
      } else {
        change(pages => [...pages, page]);
      }
    } catch (error) {
      logFailure(error);
      setRefused(others => [...others, { name: file.name, reason: reasonOf(error) }]);
    }
  }

  const picking = useMutation({
    mutationKey: PICKING_KEY,
    meta: { showsOwnFailure: true },
    mutationFn: async ({ limit, replaces }: Pick) => {
      setRefused([]);
      // One at a time, so that memory holds one decoded picture.
      for (const file of await session.filePicker.pickImages(limit)) {
        if (isOpen.current) {
          await admit(file, replaces);
        }
        await session.localFiles.discard(file.uri);
      }
    },
  });

  return {
    list: field.value,
    problem: fieldState.error?.message,
    refused,
    picking,
    add: (limit: number) => picking.mutate({ limit }),
    replace: (page: DraftPage) => picking.mutate({ limit: 1, replaces: page }),
    describe: (page: DraftPage, alt: string) => swap(page.id, { ...page, alt }),
    move: (page: DraftPage, to: number) => change(pages => movePage(pages, page, to)),
    remove: ({ id }: DraftPage) => change(pages => pages.filter(page => page.id !== id)),
    sort: () => change(sortByName),
  };
}

export type PageList = ReturnType<typeof usePages>;

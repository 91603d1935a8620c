import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Order } from '@yedina/contract/order';
import type { Acceptance, NewMilestone, NewProject, Project } from '@yedina/contract/project';
import { useState } from 'react';
import { uploadPhotos } from '../flows/photo-upload';
import { useRuntime } from '../providers/runtime-context';
import {
  acceptQuote,
  createProject,
  fetchProject,
  fetchProjects,
  moveProject,
  postMilestone,
  type ProjectMove,
} from '../services/projects';
import type { DraftPhoto } from '../stores/drafts.store';
import { useIdempotencyKey } from './forms';
import { sharingCopies, useCopyFromLists } from './list-copies';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useProjects(): PagedQuery<Project> {
  const { api, queryClient } = useRuntime();
  return usePagedQuery(['projects'], (cursor) =>
    sharingCopies(queryClient, 'project', fetchProjects(api, cursor)),
  );
}

const projectLists = ['projects'] as const;

export function useProject(projectId: string): UseQueryResult<Project> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['project', projectId],
    queryFn: () => fetchProject(api, projectId),
    ...useCopyFromLists<Project>(projectLists, projectId),
  });
}

export function useSendProject(): UseMutationResult<Project, Error, NewProject> {
  const { api } = useRuntime();
  const keyFor = useIdempotencyKey();
  return useMutation({ mutationFn: (project) => createProject(api, project, keyFor(project)) });
}

export function useMoveProject(projectId: string): UseMutationResult<Project, Error, ProjectMove> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (move) => moveProject(api, projectId, move),
    onSuccess: (project) => queryClient.setQueryData(['project', projectId], project),
  });
}

export function useAcceptQuote(projectId: string): UseMutationResult<Order, Error, Acceptance> {
  const { api } = useRuntime();
  const keyFor = useIdempotencyKey();
  return useMutation({
    mutationFn: (acceptance) => acceptQuote(api, projectId, acceptance, keyFor(acceptance)),
  });
}

export type MilestoneWithPhotos = Omit<NewMilestone, 'photoKeys'> & { photos: DraftPhoto[] };

export function usePostMilestone(
  projectId: string,
  onProgress: (fraction: number) => void,
): UseMutationResult<Project, Error, MilestoneWithPhotos> {
  const runtime = useRuntime();
  const keyFor = useIdempotencyKey();
  const [uploaded] = useState(() => new Map<string, DraftPhoto>());
  return useMutation({
    mutationFn: async ({ photos, ...words }) => {
      const photoKeys = await uploadPhotos(
        runtime,
        photos.map((photo) => uploaded.get(photo.id) ?? photo),
        {
          onProgress,
          onUploaded: (photo) => uploaded.set(photo.id, photo),
        },
      );
      const milestone = { ...words, photoKeys };
      const project = await postMilestone(runtime.api, projectId, milestone, keyFor(milestone));
      for (const { fileName } of photos) if (fileName) runtime.device.files.remove(fileName);
      return project;
    },
  });
}

import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Language } from '@/constants/languages';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { type DeviceLocation, getPositionQuery } from './places';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

export type Meetup = Schemas['Meetup'];
export type MeetupDetail = Schemas['MeetupDetail'];
export type MeetupScope = 'upcoming' | 'hosting' | 'joined' | 'requested' | 'past';

export interface MeetupFilter {
  day?: 'today' | 'tomorrow' | 'week';
  language?: Language;
}

const MAX_PAGE_SIZE = 100;
/** A meetup or an outing starts and ends by the clock, which sends no frame. */
export const STATUS_REFETCH_INTERVAL_MS = 60_000;

/** The map shows one page, so it asks for the largest. */
export function useNearbyMeetups(
  location: DeviceLocation,
  filter: MeetupFilter,
  isMap: boolean,
): PagedQuery<Meetup> {
  const query = { ...getPositionQuery(location), ...filter, limit: isMap ? MAX_PAGE_SIZE : undefined };
  return usePagedQuery({
    queryKey: ['meetups', 'nearby', query],
    fetchPage: (cursor, signal) => callApi('get', '/meetups', { query: { ...query, cursor }, signal }),
    enabled: !location.isPending,
  });
}

export function useOwnMeetups(location: DeviceLocation, scope: MeetupScope): PagedQuery<Meetup> {
  const query = { ...getPositionQuery(location), scope };
  return usePagedQuery({
    queryKey: ['meetups', 'own', query],
    fetchPage: (cursor, signal) => callApi('get', '/me/meetups', { query: { ...query, cursor }, signal }),
    enabled: !location.isPending,
    staleTime: 0,
  });
}

/** The member's next meetups, soonest first, pending requests included. */
export function useUpcomingMeetups(): UseQueryResult<Meetup[]> {
  return useQuery({
    queryKey: ['meetups', 'upcoming'],
    queryFn: async ({ signal }) =>
      (await callApi('get', '/me/meetups', { query: { limit: MAX_PAGE_SIZE }, signal })).items,
  });
}

/** The key leaves out the position, so that moving the phone does not reset the open screen. */
export function useMeetup(location: DeviceLocation, id: string): UseQueryResult<MeetupDetail> {
  const query = getPositionQuery(location);
  return useQuery({
    queryKey: ['meetups', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/meetups/{id}', { path: { id }, query, signal }),
    enabled: !location.isPending,
    // Other people change the seats.
    staleTime: 0,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
  });
}

/** Mutations call it after a refusal too, which usually means that the screen was out of date. */
export function refreshMeetups(): Promise<void> {
  return invalidateQueries('meetups');
}

export function useCreateMeetup(): UseMutationResult<MeetupDetail, Error, Schemas['MeetupInput']> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/meetups', { body }),
    onSettled: () => void refreshMeetups(),
    meta: { hasInlineError: true },
  });
}

export function useCancelMeetup(id: string): UseMutationResult<MeetupDetail, Error, void> {
  return useMutation({
    mutationFn: () => callApi('post', '/meetups/{id}/cancel', { path: { id } }),
    onSettled: refreshMeetups,
  });
}

export function useRequestToJoin(id: string): UseMutationResult<Schemas['MeetupMember'], Error, void> {
  return useMutation({
    mutationFn: () => callApi('post', '/meetups/{id}/members', { path: { id } }),
    onSettled: refreshMeetups,
  });
}

export function useSetMemberState(
  id: string,
  userId: string,
): UseMutationResult<Schemas['MeetupMember'], Error, Schemas['MeetupMemberUpdate']['state']> {
  return useMutation({
    mutationFn: (state) =>
      callApi('patch', '/meetups/{id}/members/{userId}', { path: { id, userId }, body: { state } }),
    onSettled: refreshMeetups,
  });
}

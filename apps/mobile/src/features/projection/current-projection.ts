import {
  AGE_RANGE,
  calculateAge,
  calculateProjection,
  clamp,
  parseProjectionEstimate,
  toLocalDate,
  type HorizonMonths,
  type LocalDate,
  type ProjectionEstimate,
  type ProjectionInput,
} from '@aplomb/core';
import { desc } from 'drizzle-orm';
import * as v from 'valibot';

import { readProfile } from '@/db/account';
import type { Queryable } from '@/db/database';
import { readActivePlan } from '@/db/plans';
import type { Profile } from '@/db/schema/account';
import { projections } from '@/db/schema/photos';
import type { Plan } from '@/db/schema/plans';
import { readDayOnePhoto } from '@/features/photos/photo-rows';
import { photoStatusSchema, type PhotoStatus } from '@/features/photos/photo-status';

import { readBaseline } from './baseline';

export interface ProjectionRequest {
  input: ProjectionInput;
  /** The plan's horizon. */
  months: HorizonMonths;
  /** The day-one photo, unless it was taken at a different weight. */
  photoId: string | null;
}

interface ServerResult {
  estimate: ProjectionEstimate;
  photoStatus: PhotoStatus;
}

export interface CurrentProjection extends ProjectionRequest, ServerResult {
  /** The date from which the months count. */
  startDate: LocalDate;
  dayOnePhoto: { id: string; weightKg: number } | null;
  /** True while estimate is the numeric formula's, because the server has not answered this request. */
  isFallback: boolean;
}

const responseSchema = v.object({
  input: v.record(v.string(), v.unknown()),
  basedOnPhotoId: v.nullable(v.string()),
  photoStatus: photoStatusSchema,
});

/** Returns null unless response answers request, matches the schema and stays within the bounds. */
export function parseResponse(response: unknown, { input, photoId }: ProjectionRequest): ServerResult | null {
  if (!v.is(responseSchema, response) || response.basedOnPhotoId !== photoId) return null;
  const hasSameInput = Object.entries(input).every(([name, value]) => response.input[name] === value);
  const estimate = hasSameInput ? parseProjectionEstimate(response, input) : null;
  return estimate && { estimate, photoStatus: response.photoStatus };
}

/** The later of the dates on which the focus and the target were set. */
function getStartDate(plan: Plan, { targetChangedOn }: Profile): LocalDate {
  const generatedDate = toLocalDate(Date.parse(plan.generatedAt));
  const planDate = generatedDate < plan.startDate ? generatedDate : plan.startDate;
  return targetChangedOn !== null && targetChangedOn > planDate ? targetChangedOn : planDate;
}

/** The projection for the profile and the active plan, or null before onboarding has made them. */
export async function readCurrentProjection(database: Queryable): Promise<CurrentProjection | null> {
  const profile = await readProfile(database);
  const plan = await readActivePlan(database);
  if (!profile || !plan) return null;

  const photo = await readDayOnePhoto(database);
  const startDate = getStartDate(plan, profile);
  const { weightKg, waistCm, isPhotoUsable, photoWeightKg } = await readBaseline(database, {
    startDate,
    startWeightKg: profile.startWeightKg,
    photoDate: photo && toLocalDate(Date.parse(photo.takenAt)),
  });
  const { sex, heightCm, targetWeightKg } = profile;
  const { focus, sessionsPerWeek, horizonMonths } = plan.requestSnapshot;
  const age = clamp(calculateAge(profile.birthYear, startDate), AGE_RANGE);
  const request = {
    input: { sex, age, heightCm, weightKg, targetWeightKg, focus, sessionsPerWeek, waistCm },
    months: horizonMonths,
    photoId: photo && isPhotoUsable ? photo.id : null,
  };

  const rows = await database.select().from(projections).orderBy(desc(projections.createdAt));
  const result = rows.map(({ payload }) => parseResponse(payload, request)).find(Boolean);
  return {
    ...request,
    ...(result ?? { estimate: calculateProjection(request.input), photoStatus: 'none' }),
    startDate,
    dayOnePhoto: photo && { id: photo.id, weightKg: photoWeightKg },
    isFallback: !result,
  };
}

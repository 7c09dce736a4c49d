import type { LocalDate } from '@aplomb/core';
import { asc, between, desc, eq, inArray, type SQL } from 'drizzle-orm';
import * as v from 'valibot';

import { upsertRows } from './bulk';
import type { Queryable } from './database';
import { planDays, planDaySchema, plans, planSchema, type Plan, type PlanDay } from './schema/plans';

/** A plan as the server sends it. */
export type PlanWithDays = Plan & { days: Omit<PlanDay, 'planId'>[] };

/** Archived plans included, oldest first. */
export async function readPlans(database: Queryable): Promise<Plan[]> {
  const rows = await database.select().from(plans).orderBy(asc(plans.generatedAt));
  return rows.filter((row) => v.is(planSchema, row));
}

export async function readActivePlan(database: Queryable): Promise<Plan | null> {
  const rows = await database
    .select()
    .from(plans)
    .where(eq(plans.status, 'active'))
    .orderBy(desc(plans.generatedAt));
  return rows.find((row) => v.is(planSchema, row)) ?? null;
}

/** The valid days that match where, in date order. */
export async function findPlanDays(database: Queryable, where: SQL | undefined): Promise<PlanDay[]> {
  const rows = await database.select().from(planDays).where(where).orderBy(asc(planDays.date));
  return rows.filter((row) => v.is(planDaySchema, row));
}

/** The days of every plan from startDate to endDate inclusive. */
export function readPlanDays(
  database: Queryable,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PlanDay[]> {
  return findPlanDays(database, between(planDays.date, startDate, endDate));
}

/** Caches each plan, replacing all of its days. */
export function storePlans(database: Queryable, receivedPlans: readonly PlanWithDays[]): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const { days, ...plan } of receivedPlans) {
      await upsertRows(transaction, plans, [plans.id], [plan]);
      await transaction.delete(planDays).where(eq(planDays.planId, plan.id));
      const dayRows = days.map((day) => ({ ...day, planId: plan.id }));
      await upsertRows(transaction, planDays, [planDays.id], dayRows);
    }
  });
}

export async function deletePlans(database: Queryable, planIds: readonly string[]): Promise<void> {
  if (planIds.length === 0) return;
  await database.delete(planDays).where(inArray(planDays.planId, planIds));
  await database.delete(plans).where(inArray(plans.id, planIds));
}

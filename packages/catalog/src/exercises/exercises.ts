import exerciseRecords from '../../data/exercises.json';
import progressionRecords from '../../data/progressions.json';
import { parseMember } from '../parse-member';
import {
  EQUIPMENT,
  MEASURES,
  MUSCLES,
  PATTERNS,
  type Equipment,
  type Exercise,
  type Progression,
} from './types';

export const EXERCISES: readonly Exercise[] = exerciseRecords.map((record) => ({
  ...record,
  pattern: parseMember(PATTERNS, record.pattern),
  equipment: record.equipment.map((value) => parseMember(EQUIPMENT, value)),
  measure: parseMember(MEASURES, record.measure),
  primaryMuscles: record.primaryMuscles.map((value) => parseMember(MUSCLES, value)),
  secondaryMuscles: record.secondaryMuscles.map((value) => parseMember(MUSCLES, value)),
}));

export const PROGRESSIONS: readonly Progression[] = progressionRecords.map((record) => ({
  ...record,
  pattern: parseMember(PATTERNS, record.pattern),
}));

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));
const progressionsById = new Map(PROGRESSIONS.map((progression) => [progression.id, progression]));

/** For an id from outside the app, such as a route parameter. */
export function findExercise(id: string): Exercise | undefined {
  return exercisesById.get(id);
}

export function getExercise(id: string): Exercise {
  const exercise = findExercise(id);
  if (!exercise) throw new Error(`Unknown exercise id "${id}"`);
  return exercise;
}

export function getProgression(id: string): Progression {
  const progression = progressionsById.get(id);
  if (!progression) throw new Error(`Unknown progression id "${id}"`);
  return progression;
}

/** `floor` is always available, whether or not `equipment` lists it. */
export function fitsEquipment(exercise: Exercise, equipment: readonly Equipment[]): boolean {
  return exercise.equipment.every((required) => required === 'floor' || equipment.includes(required));
}

import { addDays, type LocalDate } from '../basics';

/** A waist measured this soon after the start still describes the starting body. */
const WAIST_WINDOW_DAYS = 14;
/** A photo describes the starting body while the weights on the two dates differ by at most this share. */
const MAX_PHOTO_WEIGHT_DIFFERENCE = 0.03;

interface Measurement {
  date: LocalDate;
  weightKg: number;
  waistCm: number | null;
}

interface BaselineSources {
  /** When the focus or the target was last set. */
  startDate: LocalDate;
  startWeightKg: number;
  /** Oldest first. */
  checkIns: readonly Measurement[];
  photoDate: LocalDate | null;
}

interface Baseline {
  weightKg: number;
  waistCm: number | null;
  isPhotoUsable: boolean;
  /** The weight when the photo was taken, or null without a photo. */
  photoWeightKg: number | null;
}

/** The body that a projection starts from. Later check-ins leave it unchanged, so progress can be compared with it. */
export function selectBaseline({ startDate, startWeightKg, checkIns, photoDate }: BaselineSources): Baseline {
  const findCheckInOn = (date: LocalDate) => checkIns.filter((checkIn) => checkIn.date <= date).at(-1);
  const getWeightOn = (date: LocalDate) => findCheckInOn(date)?.weightKg ?? startWeightKg;

  const weightKg = getWeightOn(startDate);
  const photoWeightKg = photoDate === null ? null : getWeightOn(photoDate);
  const waistEndDate = addDays(startDate, WAIST_WINDOW_DAYS);
  const firstTapeCheckIn = checkIns.find(
    ({ date, waistCm }) => waistCm !== null && date > startDate && date <= waistEndDate,
  );
  return {
    weightKg,
    waistCm: findCheckInOn(startDate)?.waistCm ?? firstTapeCheckIn?.waistCm ?? null,
    isPhotoUsable:
      photoWeightKg !== null && Math.abs(photoWeightKg - weightKg) <= MAX_PHOTO_WEIGHT_DIFFERENCE * weightKg,
    photoWeightKg,
  };
}

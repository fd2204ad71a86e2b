import type { Moment } from "./localTime";
import { z } from "@/utils/zod";

export const MAX_OUTING_PHOTOS = 50;
export const MAX_NOTE_LENGTH = 280;
export const MAX_PLACE_NAME_LENGTH = 60;

/** Epoch ms, within what a Date can hold at any offset. */
export const instantSchema = z.number().min(-8e15).max(8e15);
export const offsetSchema = z.number().min(-1440).max(1440);
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

export const outingSchema = z.object({
  id: z.uuid(),
  kind: z.enum(["recorded", "photos"]),
  state: z.enum(["recording", "ended"]),
  /** For a photo outing, its first and last capture. */
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** The offset at the start, or the phone's at creation where nothing has a date. */
  utcOffsetMin: offsetSchema,
  // These four sum up a recording's track, so that opening it never reads the points.
  distanceM: z.number().nullable(),
  durationS: z.number().nullable(),
  elevationRangeM: z.number().nullable(),
  route: z.array(z.object({ lat: latitude, lon: longitude })),
  note: z.string().max(MAX_NOTE_LENGTH),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const trackPointSchema = z.object({
  t: instantSchema,
  lat: latitude,
  lon: longitude,
  altitudeM: z.number().nullable(),
  accuracyM: z.number(),
});

/** A part of the upright photo, each value as a share of its width or height. */
const cropSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
});

export const photoSchema = z.object({
  id: z.uuid(),
  assetId: z.string(),
  // With the next three, these tell whether the id still names the same picture.
  fileName: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  libraryTime: instantSchema.nullable(),
  /** Whole seconds; `subSecond` holds the fraction. */
  captureAt: instantSchema.nullable(),
  subSecond: z.number(),
  utcOffsetMin: offsetSchema,
  /** What settled the offset. The last two are guesses, which better evidence replaces. */
  offsetSource: z.enum(["tag", "position", "neighbour", "phone"]),
  /** What stays put when the offset changes: an EXIF or typed wall clock, or a known instant. */
  timeAnchor: z.enum(["wallClock", "instant"]),
  lat: latitude.nullable(),
  lon: longitude.nullable(),
  altitudeM: z.number().nullable(),
  locationSource: z.enum(["exif", "manual", "none"]),
  placeName: z.string().max(MAX_PLACE_NAME_LENGTH).nullable(),
  city: z.string().nullable(),
  placeNameEdited: z.boolean(),
  crop: cropSchema,
  onCard: z.boolean(),
  /** The order on the card. The path never uses it. */
  sortIndex: z.int(),
});

export type Outing = z.infer<typeof outingSchema>;
export type TrackPoint = z.infer<typeof trackPointSchema>;
export type OutingPhoto = z.infer<typeof photoSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type Place = Pick<OutingPhoto, "placeName" | "city">;

export const WHOLE_PHOTO: Crop = { x: 0, y: 0, w: 1, h: 1 };

/** What a library lists about a photo without opening it. Sizes are upright, 0 if unknown. */
export type LibraryPhoto = {
  assetId: string;
  fileName: string;
  width: number;
  height: number;
  /** The library's capture instant, never a file date. */
  libraryTime: number | null;
};

/** A photo's tags as written, unchecked. */
export type PhotoFacts = LibraryPhoto & {
  /** DateTimeOriginal, "YYYY:MM:DD HH:MM:SS". */
  wallClock: string | null;
  subSecondTag: string | null;
  offsetTag: string | null;
  lat: number | null;
  lon: number | null;
  /** Negative below sea level. */
  altitudeM: number | null;
};

export const momentOf = ({ captureAt, utcOffsetMin }: OutingPhoto): Moment | null =>
  captureAt === null ? null : { at: captureAt, offsetMin: utcOffsetMin };

export const aspectOf = ({ width, height }: { width: number; height: number }) => width / height;

export const blankOuting = (id: string, kind: Outing["kind"], now: Moment): Outing => ({
  id,
  kind,
  state: kind === "recorded" ? "recording" : "ended",
  startedAt: kind === "recorded" ? now.at : null,
  endedAt: null,
  utcOffsetMin: now.offsetMin,
  distanceM: null,
  durationS: null,
  elevationRangeM: null,
  route: [],
  note: "",
  createdAt: now.at,
  updatedAt: now.at,
});

/** Home lists an outing by its start, else by when it was created. */
export const listedAt = (
  outing: Pick<Outing, "startedAt" | "createdAt" | "utcOffsetMin">,
): Moment => ({ at: outing.startedAt ?? outing.createdAt, offsetMin: outing.utcOffsetMin });

export const ROOM_RATING_SCALES = ['NC', 'NR'] as const;
export type RoomRatingScale = (typeof ROOM_RATING_SCALES)[number];

/** The curve that a room must stay under, such as NC 35. */
export type RoomTarget = { scale: RoomRatingScale; value: number };

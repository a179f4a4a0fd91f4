export const ROOM_RATING_SCALES = ['NC', 'NR'] as const;
export type RoomRatingScale = (typeof ROOM_RATING_SCALES)[number];

/** The curve that a room must stay under, such as NC 35. */
export type RoomTarget = { scale: RoomRatingScale; value: number };

/** The curves that a user can choose as a target, on either scale. */
export const ROOM_TARGET_VALUES = [15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70] as const;

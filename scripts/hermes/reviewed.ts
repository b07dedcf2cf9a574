export const REVIEWED: { module: string; uses: string[]; reason: string }[] = [];

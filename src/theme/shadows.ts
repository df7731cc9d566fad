export const FLOATING_SHADOW = '0 4px 14px rgba(6, 39, 48, 0.22)';

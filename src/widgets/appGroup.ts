// targets/widget/_shared/AppGroup.swift declares the same values.
export const APP_GROUP = 'group.app.cierzo';
export const CONTROL_LINK_KEY = 'cierzo.controlLink';

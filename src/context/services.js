import { createContext, useContext } from 'react';

/**
 * @typedef {object} KeyValueStorage Persistent string storage. Every failure rejects.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany Atomic.
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} Keychain
 * @property {(service: string) => Promise<string | null>} getSecret Null if absent; rejects if unreadable.
 * @property {(service: string, secret: string) => Promise<void>} setSecret
 * @property {(service: string) => Promise<void>} deleteSecret
 */

/**
 * @typedef {object} Files A `name` is relative to the documents directory; a `uri` is a temporary
 *   file of the camera, picker or resizer. Contents are base64.
 * @property {(name: string, base64: string) => Promise<void>} writeFile Creates parent directories.
 * @property {(name: string) => Promise<string | null>} readFile Null if absent.
 * @property {(name: string) => Promise<void>} deletePath A file or a directory; may be absent.
 * @property {(directory: string) => Promise<string[]>} listFiles Base names; empty if absent.
 * @property {(uri: string) => Promise<string>} readTemporaryFile
 * @property {(uri: string) => Promise<string>} hashTemporaryFile Hexadecimal SHA-256.
 * @property {(uri: string) => Promise<void>} deleteTemporaryFile
 * @property {() => Promise<void>} clearTemporaryFiles
 */

/**
 * @typedef {object} Images Sizes are those of the upright image.
 * @property {() => Promise<{ uri: string } | null>} pickImage Null if cancelled.
 * @property {(uri: string) => Promise<{ width: number, height: number }>} getImageSize
 * @property {(uri: string, options: { width?: number, height?: number, quality: number }) =>
 *   Promise<{ uri: string, width: number, height: number }>} resizeImage Writes an upright JPEG
 *   with `quality` from 0 to 1. Give one side to scale, or none to keep the size.
 * @property {(uri: string) => Promise<string[]>} readBarcodes
 */

/**
 * @typedef {object} CameraViewProps
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(values: string[]) => void} [onCodes] Enables scanning; called for every frame.
 * @property {(capabilities: { hasTorch: boolean }) => void} onReady
 * @property {() => void} onUnavailable No camera, or a camera error.
 * @property {import('react').Ref<{ takePhoto: () => Promise<{ uri: string }> }>} [ref]
 * @property {object} [style]
 */

/**
 * @typedef {object} DatePickerProps An inline picker of local calendar dates.
 * @property {Date} date
 * @property {(date: Date) => void} onDateChange
 * @property {string} locale
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 */

/**
 * @typedef {object} GpsFix
 * @property {number} lat
 * @property {number} lng
 * @property {number} accuracyM
 * @property {number} timestamp Epoch milliseconds.
 * @property {boolean} isMocked
 */

/**
 * @typedef {'granted' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus A `denied`
 *   permission can be requested; a `blocked` one changes only in the system settings.
 */

/**
 * @typedef {object} Permissions
 * @property {(name: 'camera' | 'location') => Promise<PermissionStatus>} checkPermission
 * @property {(name: 'camera' | 'location') => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {(request: { url: string, headers: Record<string, string>,
 *   fields: Record<string, string>, jpegBase64: string, signal: AbortSignal }) =>
 *   Promise<{ status: number, bodyText: string }>} UploadFile Posts `fields`, then the part `file`,
 *   as multipart data. Resolves on any HTTP status and follows no redirect.
 */

/**
 * @typedef {object} Services Everything that the app needs from the device. Each `watch…` function
 *   returns the function that stops it.
 * @property {(options: { getBaseUrl: () => string, getToken: () => string | null }) => object} createApi
 * @property {(url: string, protocols: string[]) => WebSocket} createWebSocket
 * @property {{ defaultServerUrl: string, allowsHttp: boolean }} buildSettings
 * @property {{ appVersion: string, deviceName: string }} deviceInfo
 * @property {KeyValueStorage} storage
 * @property {Keychain} keychain
 * @property {Files} files
 * @property {Images} images
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {{ watchPosition: (onFix: (fix: GpsFix) => void, onError: () => void) => () => void }} location
 * @property {Permissions} permissions
 * @property {{ watchConnection: (serverUrl: string, listener: (isOnline: boolean | null) => void) =>
 *   () => void }} connectivity Reports the current state, then each change. Null is unknown.
 * @property {{ watchForeground: (listener: (isForeground: boolean) => void) => () => void }} appState
 * @property {{ activate: () => void, deactivate: () => void }} keepAwake
 * @property {{ vibrate: () => void }} haptics
 * @property {{ printHtml: (html: string) => Promise<void> }} printer Resolves on cancel too.
 * @property {{ getLanguageTag: () => string }} locale
 * @property {{ now: () => number }} clock Epoch milliseconds.
 */

export const ServicesContext = createContext(null);

/**
 * Returns the services that the entry point handed to `App`.
 * @returns {Services}
 */
export const useServices = () => useContext(ServicesContext);

import { useState } from 'react';

const SCROLL_MARGIN = 16;

const createFormFocus = () => {
  const nodesByKind = { container: new Map(), anchor: new Map(), input: new Map() };
  const refCallbacks = new Map();

  // A stable callback keeps React from detaching the ref on each render.
  const getRef = (kind, name) => {
    const key = `${kind}:${name}`;
    if (!refCallbacks.has(key)) {
      refCallbacks.set(key, (node) => {
        if (node) nodesByKind[kind].set(name, node);
        else nodesByKind[kind].delete(name);
      });
    }
    return refCallbacks.get(key);
  };

  const scrollTo = (y) => nodesByKind.container.get('scroll')?.scrollTo({ y, animated: true });

  return {
    scrollRef: getRef('container', 'scroll'),
    contentRef: getRef('container', 'content'),
    getAnchorRef: (name) => getRef('anchor', name),
    getInputRef: (name) => getRef('input', name),
    focusInput: (name) => nodesByKind.input.get(name)?.focus(),
    scrollToTop: () => scrollTo(0),
    scrollToAnchor: (name) =>
      nodesByKind.anchor
        .get(name)
        ?.measureLayout(nodesByKind.container.get('content'), (x, y) =>
          scrollTo(Math.max(0, y - SCROLL_MARGIN)),
        ),
  };
};

/**
 * Returns the refs and commands that focus a form's inputs and scroll to its parts by name.
 * `scrollRef` goes on the ScrollView and `contentRef` on its only child.
 * @returns {ReturnType<typeof createFormFocus>}
 */
export const useFormFocus = () => useState(createFormFocus)[0];

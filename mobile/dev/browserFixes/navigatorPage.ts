// React Navigation names the page after the current route.
Object.defineProperty(document, 'title', { value: document.title, writable: true });

// A stack that is as tall as the body leaves scrolling to the page instead of its screens.
Object.defineProperty(document.body, 'clientHeight', { value: 0 });

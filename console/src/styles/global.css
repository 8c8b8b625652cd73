*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p {
  margin: 0;
}

.ant-app main a:hover {
  text-decoration: underline;
}

.ant-alert-with-description .ant-alert-title,
.ant-form-item-label {
  font-weight: 600;
}

.ant-form .ant-form-item-explain,
.ant-form .ant-form-item .ant-form-item-extra {
  padding-top: 3px;
  font-size: 12px;
}

/* The theme switches transitions off. A duration on `*` would misposition every popup. */
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 0.01ms !important;
    animation-iteration-count: 1 !important;
  }
}

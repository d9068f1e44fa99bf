<!doctype html>
<!-- End-to-end tests prepare the preview's storage from this page before the app starts. -->
<title>Kerteriz</title>

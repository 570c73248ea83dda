<!doctype html>
<!-- Gives tests a page at the preview's origin that does not start the app. -->
<title>Blank</title>
<link rel="icon" href="data:," />

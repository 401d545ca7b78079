<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Returning to Portfolio Brief</title>
  <!-- The phone's web view stops before this page. The browser preview's iframe cannot. -->
  <script>
    parent.postMessage(location.href, '*');
  </script>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Loadstead preview</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      input, textarea { outline: none; }
      .__expo_fast_refresh { display: none !important; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const isOptimized = new URLSearchParams(location.search).has('optimized');
      const mode = isOptimized ? 'dev=false&minify=true' : 'dev=true';
      const script = document.createElement('script');
      script.src = `/dev/main.bundle?platform=web&transform.reactCompiler=true&${mode}`;
      document.body.append(script);
    </script>
    <!-- Expo inserts the production entry before the body's end tag, so that optional tag is omitted. -->
</html>

<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Ninefold preview</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: 'HindVadodara-Regular';
                src: url('/assets/assets/fonts/HindVadodara-Regular.ttf');
            }
            @font-face {
                font-family: 'HindVadodara-Medium';
                src: url('/assets/assets/fonts/HindVadodara-Medium.ttf');
            }
            @font-face {
                font-family: 'HindVadodara-SemiBold';
                src: url('/assets/assets/fonts/HindVadodara-SemiBold.ttf');
            }
            @font-face {
                font-family: 'HindVadodara-Bold';
                src: url('/assets/assets/fonts/HindVadodara-Bold.ttf');
            }
            /* The font has no Hangul. A phone falls back to a system font of the same weight, and a browser does not. */
            @font-face {
                font-family: 'HindVadodara-SemiBold';
                src: local('NotoSansCJKkr-Bold'), local('AppleSDGothicNeo-Bold');
                unicode-range: U+1100-11FF, U+3130-318F, U+AC00-D7AF;
            }
            @font-face {
                font-family: 'HindVadodara-Bold';
                src: local('NotoSansCJKkr-Bold'), local('AppleSDGothicNeo-Bold');
                unicode-range: U+1100-11FF, U+3130-318F, U+AC00-D7AF;
            }
            html {
                height: 100%;
                background: #000;
            }
            /* A phone-wide column. The transform confines fixed elements, such as modals, to it. */
            body {
                height: 100%;
                max-width: 430px;
                margin: 0 auto;
                overflow: hidden;
                transform: translateX(0);
            }
            #root {
                display: flex;
                height: 100%;
            }
            /* On a phone, Text wraps Korean between words. */
            div {
                word-break: keep-all;
            }
            /* A phone draws neither scroll bars that take up width nor an outline around a focused field. */
            * {
                scrollbar-width: none;
            }
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/index.bundle?platform=web&dev=true"></script>
    </body>
</html>

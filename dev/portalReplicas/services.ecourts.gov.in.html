<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<body style="font: 14px sans-serif">
  <h3>eCourts (replica)</h3>
  <p>CNR <input id="cino" /></p>
  <p>Captcha 4K7P <input id="fcaptcha_code" /></p>
  <button id="searchbtn">Search</button>
  <p id="validateError" hidden>Invalid captcha</p>
  <table id="result" hidden>
    <tr>
      <td>Next Hearing Date</td>
      <td>22nd February 2027</td>
    </tr>
  </table>
  <script>
    document.querySelector('#searchbtn').onclick = () => {
      const isValid = document.querySelector('#fcaptcha_code').value === '4K7P';
      document.querySelector('#validateError').hidden = isValid;
      document.querySelector('#result').hidden = !isValid;
    };
  </script>
</body>

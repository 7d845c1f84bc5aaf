<section>
  <h2>Admin console</h2>
  <p>
    <a href="/admin/">Sign in</a> with the staff login and the authenticator code
    <strong id="staff-code">{{ staff_code }}</strong>. It changes every 30 seconds and works once.
  </p>
  <script type="module">
    setInterval(async () => {
      const response = await fetch("/dev/staff");
      document.getElementById("staff-code").textContent = (await response.json()).code;
    }, 5000);
  </script>
</section>

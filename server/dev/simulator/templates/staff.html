<section>
  <h2>Admin console</h2>
  <p>
    <a href="/admin/">Sign in</a> with an admin login and its authenticator code, which changes
    every 30 seconds and works once. One admin approves what the other requests.
  </p>
  {% for email, code in staff_codes.items() %}
  <p>{{ email }}: <strong data-staff-email="{{ email }}" {% if loop.first %}id="staff-code"{% endif %}>{{ code }}</strong></p>
  {% endfor %}
  <script type="module">
    for (const element of document.querySelectorAll("[data-staff-email]")) {
      setInterval(async () => {
        const response = await fetch(`/dev/staff?email=${element.dataset.staffEmail}`);
        element.textContent = (await response.json()).code;
      }, 5000);
    }
  </script>
</section>

<section>
  <h2>SMS and e-mail</h2>
  <ul id="messages" aria-live="polite"><li>Codes appear here as they are sent.</li></ul>
  <script type="module">{% include "messages.js" %}</script>
</section>

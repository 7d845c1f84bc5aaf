{% macro render_handle_form(handle="") %}
<form action="/pay">
  <label for="handle">Their Canji handle or link</label>
  <div class="field">
    <input id="handle" name="handle" value="{{ handle }}" placeholder="CJ-XXXX-XXXX" autocapitalize="characters" autocomplete="off" spellcheck="false" required />
  </div>
  <button class="button">Continue</button>
</form>
{% endmacro %}

{% macro render_coin(symbol) %}
{% set glyph_paths = {
  "success": "M-18 1L-6 14 19-14",
  "pending": "M0-21V0L14 10",
  "failure": "M-14-14L14 14M14-14L-14 14",
  "returned": "M-8-19L-19-8-8 3M-19-8H6a13 13 0 0 1 0 26H-4",
  "search": "M10-4A14 14 0 1 1-18-4 14 14 0 1 1 10-4M7 7L19 19",
  "globe": "M21 0A21 21 0 1 1-21 0 21 21 0 1 1 21 0H-21M0-21Q-16 0 0 21 16 0 0-21",
} %}
<svg class="coin {{ symbol }}" viewBox="0 0 140 140" aria-hidden="true">
  <circle class="backdrop" cx="70" cy="70" r="66" />
  <circle class="edge" cx="73" cy="72" r="44" />
  <g transform="translate(67 67) rotate(-8)">
    <circle class="face" r="44" />
    <circle r="35" stroke-dasharray="0.01 6.1" />
    <path d="{{ glyph_paths[symbol] }}" stroke-width="4.5" />
  </g>
  <path class="sparkles" d="M127 12q2 8 10 10-8 2-10 10-2-8-10-10 8-2 10-10M9 106q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7" />
</svg>
{% endmacro %}

<nav class="chips" aria-label="Kind">
  {{ lists.tab_link(None, "Assets", switches is undefined) }}
  {{ lists.tab_link("rails", "Rails" ~ (" · " ~ pause_times | length ~ " paused" if pause_times), switches is defined) }}
</nav>

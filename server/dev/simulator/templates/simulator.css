body { margin: 0; font: 15px/1.4 system-ui, sans-serif; color: #14123a; background: #f5f4f9; }
header { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; padding: 8px 24px; color: #fff; background: #1d1a5c; }
main { columns: 380px; gap: 20px; padding: 24px; }
section { margin-bottom: 20px; padding: 20px; break-inside: avoid; border-radius: 20px; background: #fff; }
h2 { margin: 0 0 12px; font-size: 18px; }
ul { margin: 0; padding: 0; list-style: none; }
li { padding: 6px 0; overflow-wrap: anywhere; }
form { display: flex; flex-wrap: wrap; gap: 8px; align-items: end; }
label { display: grid; flex: 1 1 140px; gap: 4px; color: #63617e; }
input, select, button { box-sizing: border-box; min-width: 0; height: 40px; padding: 0 12px; font: inherit; border: 0; border-radius: 12px; background: #f5f4f9; }
button { padding: 0 18px; font-weight: 600; color: #fff; background: #1d1a5c; cursor: pointer; }
output { flex-basis: 100%; color: #4338ca; }

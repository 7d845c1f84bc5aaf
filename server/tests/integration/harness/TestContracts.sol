// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.0;

/// The part of ERC-20 that Canji uses. Like Tether's, its transfer returns nothing.
contract TestToken {
    event Transfer(address indexed from, address indexed to, uint256 value);

    mapping(address => uint256) public balanceOf;

    constructor() {
        balanceOf[msg.sender] = 1_000_000_000 * 1e6;
    }

    function transfer(address to, uint256 value) external {
        balanceOf[msg.sender] -= value;
        balanceOf[to] += value;
        emit Transfer(msg.sender, to, value);
    }
}

/// Pays ETH through internal calls, as an exchange's contract does.
contract Forwarder {
    bool private isRejectingPayments;

    receive() external payable {
        require(!isRejectingPayments);
    }

    function rejectPayments() external {
        isRejectingPayments = true;
    }

    function forwardValue(address recipient) public payable {
        (bool succeeded, ) = recipient.call{value: msg.value}("");
        require(succeeded);
    }

    function forwardAndRevert(address recipient) external payable {
        forwardValue(recipient);
        revert();
    }

    /// The transaction succeeds and so does the payment's own call, but its parent reverts.
    function forwardInRevertedCall(address recipient) external payable {
        try this.forwardAndRevert{value: msg.value}(recipient) {} catch {}
    }

    function forwardBySelfDestruct(address payable recipient) external payable {
        selfdestruct(recipient);
    }
}
